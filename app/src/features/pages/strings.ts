import { defineStrings } from '../../i18n/strings';

export const t = defineStrings({
  pages: { en: 'Pages', ja: 'ページ' },
  pageOf: { en: 'Page {{number}} of {{total}}', ja: '{{number}}/{{total}}ページ' },
  openPage: { en: 'Enlarge page {{number}} of {{total}}', ja: '{{number}} / {{total}}ページを拡大' },
  openLine: { en: 'Where the paper says this. Enlarge', ja: 'おたよりの該当箇所を拡大' },
  previous: { en: 'Previous page', ja: '前のページ' },
  next: { en: 'Next page', ja: '次のページ' },
  zoomIn: { en: 'Zoom in', ja: '拡大' },
  zoomOut: { en: 'Zoom out', ja: '縮小' },
  marks: { en: 'Marks', ja: 'しるし' },
  notHere: { en: 'This page will show once you are online.', ja: 'このページは、オンラインになると表示されます。' },
});
