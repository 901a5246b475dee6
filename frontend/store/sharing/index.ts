export { useCreateLinkMutation, useGetLinksQuery, useRevokeLinkMutation } from './linksApi';
export { joinSharedPlan, leaveSharedPlan } from './membership';
export { selectLinkState, selectPresence, type LinkedPlan, type LinkFailure } from './sharingSlice';
export { watchLink, type LinkWatcher } from './watchLink';
