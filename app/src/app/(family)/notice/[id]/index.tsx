export { NoticeScreen as default } from '../../../../features/notice/NoticeScreen';
