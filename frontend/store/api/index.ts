export { baseApi, type QueryError } from './baseApi';
