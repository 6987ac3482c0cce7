import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenLink } from '../hooks/useOpenLink';
import { radius, spacing } from '../theme';
import { AppText } from './AppText';
import { parseRichText, type TextBlock } from './html/parseRichText';
import { ZoomableImage } from './ZoomableImage';

const LIST_INDENT = 20;

function Paragraph({ spans, listDepth, marker }: TextBlock) {
  const openLink = useOpenLink();
  const indentCount = marker ? Math.max(0, listDepth - 1) : listDepth;
  return (
    <View style={[styles.paragraph, { marginLeft: indentCount * LIST_INDENT }]}>
      {!!marker && (
        <AppText color="textSecondary" style={styles.marker}>
          {marker}
        </AppText>
      )}
      <AppText style={styles.text}>
        {spans.map(({ text, isBold, isItalic, decoration, href }, index) => (
          <AppText
            key={index}
            variant={isBold ? 'bodyStrong' : 'body'}
            color={href ? 'primary' : 'text'}
            role={href ? 'link' : undefined}
            onPress={href ? () => openLink(href) : undefined}
            style={[
              isItalic && styles.italic,
              { textDecorationLine: decoration },
              !!href && styles.link,
            ]}
          >
            {text}
          </AppText>
        ))}
      </AppText>
    </View>
  );
}

/** Short staff-written HTML as native text, for a row in which a web view could not size itself. */
export function RichText({ html }: { html: string }) {
  const { t } = useTranslation();
  const blocks = useMemo(() => parseRichText(html), [html]);
  return (
    <View style={styles.blocks}>
      {blocks.map((block, index) =>
        'imageUrl' in block ? (
          <ZoomableImage
            key={index}
            url={block.imageUrl}
            label={block.label || t('browser.photo')}
            style={styles.photo}
          />
        ) : (
          <Paragraph key={index} {...block} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.sm },
  paragraph: { flexDirection: 'row' },
  marker: { minWidth: LIST_INDENT, paddingRight: spacing.xs },
  text: { flex: 1 },
  italic: { fontStyle: 'italic' },
  link: { textDecorationLine: 'underline' },
  photo: { aspectRatio: 16 / 9, borderRadius: radius.input },
});
