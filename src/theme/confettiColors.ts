export const confettiColors = ['#955ae9', '#f6c43c', '#ff7a88', '#4cd983', '#4fb3f6', '#ff9f45'];
