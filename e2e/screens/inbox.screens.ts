import { defineScreen } from '../support/defineScreen';
import { pressButton } from '../support/preview';

defineScreen('inbox', { username: 'omar', apiPath: '/notices', open: (page) => pressButton(page, /^Inbox/) });

defineScreen('inbox-empty', { username: 'admin', open: (page) => pressButton(page, /^Inbox/) });
