export const trails = {
  trails: { blind: 'Blind trail', laid: 'Laid {{when}}' },
  replay: { title: 'Replay', play: 'Play', pause: 'Pause' },
};
