import bilingualMenuUrl from '../samples/bilingual-menu.jpg';
import menuUrl from '../samples/menu.jpg';
import noTextUrl from '../samples/no-text.jpg';
import noticeUrl from '../samples/notice.jpg';
import signsUrl from '../samples/signs.jpg';

export const SAMPLE_PHOTOS = {
  menu: { title: 'Menu', url: menuUrl },
  'bilingual-menu': { title: 'Bilingual menu', url: bilingualMenuUrl },
  signs: { title: 'Signs', url: signsUrl },
  notice: { title: 'Notice', url: noticeUrl },
  'no-text': { title: 'Balloons', url: noTextUrl },
};

export async function readSamplePhoto(name) {
  return readBytes(await fetch(SAMPLE_PHOTOS[name].url));
}

/** `source` is a `Blob` or a `Response`. */
export async function readBytes(source) {
  return new Uint8Array(await source.arrayBuffer());
}
