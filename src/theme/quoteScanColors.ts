/** Colours drawn over a photo. They are the same in both themes. */
export const quoteScanColors = {
  recognizedWord: 'rgba(116, 52, 217, 0.08)',
  openMark: 'rgba(149, 90, 233, 0.36)',
  closedMark: 'rgba(246, 180, 20, 0.42)',
  stroke: '#7434d9',
  cropFrame: '#ffffff',
  cropHandle: '#b388f5',
};
