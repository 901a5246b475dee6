export { SyncBadge } from './SyncBadge';
export { SyncNotices } from './SyncNotices';
