import { enqueue } from './sync/outbox';

export const enqueueWithPhotos = enqueue;

export const uploadNow = async (files) => files;

export async function removeFiles() {}
