export const ProfilePhotoField = () => null;
