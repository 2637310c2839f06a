export { NoticeDetail as NoticeBeside } from '../notice/NoticeDetail';
