export const home = {
  home: {
    latestTracks: 'Latest tracks',
    lastTrained: 'Last training: {{type}} with {{dog}}, {{when}}.',
    nextFocus: 'Next with {{dog}}: {{focus}}',
    noTracks: 'No tracks yet',
    noTracksHint: 'Record a search, or import a GPX file from a handheld or collar.',
    noTraining: 'Record a search, then log how it went. No reception is needed.',
    ready: 'Ready to train?',
    record: 'Record a search',
    allTracks: 'All tracks',
    welcome: 'Welcome, {{name}}',
  },
};
