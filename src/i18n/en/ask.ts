export const ask = {
  title: 'Ask my notes',
  cloudAi: 'Cloud AI',
  cloudAiHint: 'Asks before any note is sent',
};

export const askErrors = {};
