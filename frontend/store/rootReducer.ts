import { combineReducers } from '@reduxjs/toolkit';

import { baseApi } from './api';
import { billingReducer } from './billing/billingSlice';
import { catalogReducer } from './catalog/catalogSlice';
import { editorReducer } from './editor';
import { jobsReducer } from './jobs/jobsSlice';
import { tracingReducer } from './photo/tracingSlice';
import { plansReducer } from './plans/plansSlice';
import { preferencesReducer } from './preferences';
import { sessionReducer } from './session';
import { sharingReducer } from './sharing/sharingSlice';
import { syncReducer } from './sync/syncSlice';

export const rootReducer = combineReducers({
  [baseApi.reducerPath]: baseApi.reducer,
  billing: billingReducer,
  catalog: catalogReducer,
  editor: editorReducer,
  jobs: jobsReducer,
  plans: plansReducer,
  preferences: preferencesReducer,
  session: sessionReducer,
  sharing: sharingReducer,
  sync: syncReducer,
  tracing: tracingReducer,
});
