export const weather = {
  channel: 'أذكار الطقس',
  rain: { title: 'المطر ينزل', homeTitle: 'المطر ينزل عند منزلك', body: 'قل دعاء نزول المطر' },
  afterRain: { title: 'توقف المطر', body: 'قل الذكر الوارد بعد المطر' },
  thunder: {
    title: 'يُسمع الرعد',
    homeTitle: 'يُسمع الرعد عند منزلك',
    body: 'قل ما يقال عند سماع الرعد',
  },
  wind: { title: 'الريح شديدة', homeTitle: 'الريح شديدة عند منزلك', body: 'اسأل الله خير الريح' },
} as const;
