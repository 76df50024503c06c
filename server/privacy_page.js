import escapeHtml from 'escape-html';
import { CODE_MINUTES } from '../rules/sign_in.js';

const TEXTS = {
  en: {
    name: 'English',
    title: 'Privacy',
    app: 'Mountain Peak Tracker',
    sections: {
      'What we store':
        'Your account holds your e-mail address, an account id, the day it was made, your language, your climbs with their notes, your planned peaks, your achievements, and a key for each device that is signed in. We use them only to sign you in and to keep your diary the same on your devices. A guest has no account.',
      'What we never get':
        'Your position stays on your device. The app has no advertising, analytics or cookies, and we sell nothing about you.',
      'Signing in': `Your address goes to our mail provider, which delivers the code. A code works for ${CODE_MINUTES} minutes. To stop guessing, we count requests by a hash of your e-mail and network addresses. Codes and counts are erased about a day later at most.`,
      Maps: 'The built-in map calls nobody. Where the app shows Google’s map, Google gets your network address and the area in view. Directions hands the destination to your maps app.',
      'Your copy, and deleting':
        'In Settings you can export your diary or delete your account. Deleting a climb erases its notes; its peak and dates stay, so that your other devices learn of it. Deleting the account erases all of the above, and leaves only an anonymous mark that tells your other devices to erase theirs. Backups hold older copies until they are replaced.',
    },
    contact: 'Who runs this server',
  },
  bg: {
    name: 'Български',
    title: 'Поверителност',
    app: '39 върха',
    sections: {
      'Какво пазим':
        'В профила ви се пазят имейл адресът, идентификатор, денят на създаването му, езикът, изкачванията с бележките към тях, планираните върхове, постиженията и по един ключ за всяко устройство, от което сте влезли. Използваме ги само за вход и за да е еднакъв дневникът на всичките ви устройства. Гостите нямат профил.',
      'Какво никога не получаваме':
        'Местоположението ви остава на устройството. В приложението няма реклами, проследяване и бисквитки, а данните ви не се продават.',
      Вход: `Адресът ви се предава на нашия доставчик на поща, който изпраща кода. Кодът важи ${CODE_MINUTES} минути. За да не може да бъде налучкан, броим заявките по хеш на имейла и на мрежовия ви адрес. Кодовете и броячите се изтриват най-много след около денонощие.`,
      Карти:
        'Вградената карта не се свързва с никого. Когато приложението показва картата на Google, Google получава мрежовия ви адрес и разглеждания район. При упътване целта се предава на приложението ви за карти.',
      'Копие и изтриване':
        'От „Настройки“ можете да изтеглите дневника си или да изтриете профила си. При изтриване на изкачване бележките се заличават, а върхът и датите остават, за да научат и другите ви устройства. При изтриване на профила се заличава всичко изброено и остава само анонимен знак, по който другите ви устройства изтриват своето копие. В архивите остават по-стари копия, докато бъдат подменени.',
    },
    contact: 'Кой поддържа този сървър',
  },
};

const STYLE = `
  body { margin: 0; padding: 16px; background: #f1f3f5; color: #1d2327; font: 1rem/1.5 system-ui, sans-serif; }
  main { max-width: 40rem; margin: auto; padding: 4px 20px; overflow-wrap: break-word; background: #fff;
    border: 1.5px solid #279fbb; border-radius: 20px; }
  h1 { margin: 0; font-size: 1.5rem; }
  h2 { margin: 20px 0 0; font-size: 1.1rem; }
  p { margin: 4px 0 16px; }
  nav { text-align: right; }
  a { display: inline-block; padding: 10px 0; color: #004777; font-weight: bold; }`;

export function privacyPage(language, operatorContact) {
  const { title, app, sections, contact } = TEXTS[language];
  const shown = { ...sections, ...(operatorContact && { [contact]: escapeHtml(operatorContact) }) };
  const links = Object.keys(TEXTS)
    .filter((other) => other !== language)
    .map((other) => `<a lang="${other}" href="?language=${other}">${TEXTS[other].name}</a>`);
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · ${app}</title>
<style>${STYLE}</style>
<main>
<nav>${links.join(' ')}</nav>
<h1>${title}</h1>
<p>${app}</p>
${Object.entries(shown)
  .map(([heading, text]) => `<h2>${heading}</h2>\n<p>${text}</p>`)
  .join('\n')}
</main>
</html>
`;
}
