export const weather = {
  channel: 'Weather moments',
  rain: {
    title: 'It is raining',
    homeTitle: 'It is raining at home',
    body: 'Say the dua for beneficial rain',
  },
  afterRain: { title: 'The rain has passed', body: 'Say the words for after rain' },
  thunder: {
    title: 'There is thunder',
    homeTitle: 'There is thunder at home',
    body: 'Say the words for hearing thunder',
  },
  wind: {
    title: 'The wind is strong',
    homeTitle: 'The wind is strong at home',
    body: 'Ask for the good of the wind',
  },
} as const;
