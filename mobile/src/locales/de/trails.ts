import type * as English from '../en/trails';

export const trails: typeof English.trails = {
  trails: { blind: 'Blind-Trail', laid: 'Gelegt {{when}}' },
  replay: { title: 'Wiedergabe', play: 'Abspielen', pause: 'Anhalten' },
};
