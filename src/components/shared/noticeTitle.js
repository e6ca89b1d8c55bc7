export const noticeTitle = (notice, t) => notice.title || t('news.notice');
