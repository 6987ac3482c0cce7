/** Loads this page again at phone size, so that window dimensions and modals match a phone's. */
export function PhoneFrame() {
  return (
    <main className="desktop">
      <iframe className="phone-frame" title="Pozornik" src={window.location.href} />
    </main>
  );
}
