export const AddPhotoButton = () => null;
