export const AttachmentList = () => null;
