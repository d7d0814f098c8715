import { walkingOrder } from '../domain/route/walking-order';

export const routeJobs = { walkingOrder };
