export const AttachmentField = () => null;
