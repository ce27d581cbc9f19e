export const WIDEST_PHONE = 600;

/** On a desktop the app runs in a frame, so that its window really has a phone's size. */
export const PhoneFrame = () => (
  <div style={{ flex: 1, display: 'grid', placeItems: 'center', background: '#10201F' }}>
    <iframe
      title="Mitsumine"
      src={location.href}
      style={{ width: 390, height: 'min(844px, 96vh)', border: 0, borderRadius: 24 }}
    />
  </div>
);
