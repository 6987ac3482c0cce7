import { prepareHtmlBody } from './prepareHtmlBody';

const prepareBody = (html: string) => prepareHtmlBody(html, 'https://api.example', 'Photo');

it('links an image to its absolute URL and description', () => {
  const { markup, photosByLink } = prepareBody('<img src="/v1/files/a.jpg" alt="Counter">');

  expect(markup).toContain('<a href="photo:0"');
  expect(photosByLink.get('photo:0')).toEqual({
    url: 'https://api.example/v1/files/a.jpg',
    label: 'Counter',
  });
});

it('leaves an image inside a link to that link', () => {
  expect(prepareBody('<a href="https://a.example/"><img src="/a.jpg"></a>').markup).toBe(
    '<a href="https://a.example/"><img src="https://api.example/a.jpg" alt="Photo"></a>',
  );
});

it('keeps escaped markup escaped', () => {
  expect(prepareBody('<p>&lt;b&gt;<br>a</p>').markup).toBe('<p>&#60;b&#62;<br>a</p>');
});
