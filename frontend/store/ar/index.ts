export { useCreateArLinksMutation, useGetRecentPiecesQuery, useSaveRecentPieceMutation } from './arApi';
