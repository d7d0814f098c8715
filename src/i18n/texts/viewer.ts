export const en = {
  crop: 'Detail of the plan',
  share: 'Share',
  noPreviewTitle: 'This PDF cannot be shown here',
  noPreviewMessage: 'Share it to save it or to open it in another app.',
};

export const de: typeof en = {
  crop: 'Planausschnitt',
  share: 'Teilen',
  noPreviewTitle: 'Dieses PDF lässt sich hier nicht anzeigen',
  noPreviewMessage: 'Teilen Sie es, um es zu speichern oder in einer anderen App zu öffnen.',
};
