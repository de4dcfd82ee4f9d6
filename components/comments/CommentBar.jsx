export const CommentBar = () => null;
