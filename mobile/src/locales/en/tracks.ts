export const tracks = {
  tracks: {
    choose: 'Choose tracks',
    emptyHint: 'Record a search, or import a GPX file from a handheld or another app.',
    noneToChoose: 'No tracks to choose from',
    recording: 'Recording',
    showMore: 'Show more',
  },
};
