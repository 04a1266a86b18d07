import type { CSSProperties, ReactElement } from 'react';

const BACKDROP_STYLE: CSSProperties = {
  flex: 1,
  display: 'flex',
  alignItems: 'center',
  justifyContent: 'center',
  background: '#E7ECE6',
};

const FRAME_STYLE: CSSProperties = {
  boxSizing: 'content-box',
  width: 390,
  height: 'min(844px, 100vh - 48px)',
  border: '8px solid #10140F',
  borderRadius: 48,
};

/** Loads this page again in an iframe, so that the app's window has the dimensions of a phone. */
export function PhoneFrame(): ReactElement {
  return (
    <div style={BACKDROP_STYLE}>
      <iframe title="Komshu" src={location.href} style={FRAME_STYLE} />
    </div>
  );
}
