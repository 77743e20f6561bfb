import { offeredLogins, type Identity } from '../accounts/logins';

const MARKUP = `
  <style>
    #account-chooser { width: min(320px, 80vw); padding: 20px; border: 0; border-radius: 16px; font: 15px system-ui, sans-serif }
    #account-chooser::backdrop { background: #0008 }
    #account-chooser h2 { margin: 0 0 12px; font-size: 18px }
    #account-chooser :is(button, input) { box-sizing: border-box; width: 100%; min-height: 44px; margin: 4px 0; padding: 8px 12px;
      border: 1px solid #888; border-radius: 8px; background: none; color: inherit; font: inherit }
    #account-chooser div button { text-align: left }
    #account-chooser small, #account-chooser label { display: block }
    #account-chooser form { margin: 12px 0 0 }
  </style>
  <h2>Choose a test account</h2>
  <div></div>
  <form method="dialog">
    <label>Or any email <input type="email" required></label>
    <button>Use this email</button>
  </form>
  <form method="dialog"><button>Cancel</button></form>`;

/** Stands in for Google's and Apple's account pickers. */
export const chooseAccount = () =>
  new Promise<Identity | null>((resolve) => {
    const dialog = document.createElement('dialog');
    Object.assign(dialog, { id: 'account-chooser', ariaLabel: 'Choose a test account', innerHTML: MARKUP });
    let chosen: Identity | null = null;

    for (const login of offeredLogins()) {
      const button = document.createElement('button');
      button.append(
        Object.assign(document.createElement('b'), { textContent: login.name }),
        Object.assign(document.createElement('small'), { textContent: login.description }),
      );
      button.onclick = () => {
        chosen = login;
        dialog.close();
      };
      dialog.querySelector('div')?.append(button);
    }
    dialog.querySelector('form')?.addEventListener('submit', () => {
      const email = dialog.querySelector('input')?.value.toLowerCase() ?? '';
      chosen = offeredLogins().find((login) => login.email === email) ?? { sub: email, email, name: email };
    });
    dialog.onclose = () => {
      dialog.remove();
      resolve(chosen);
    };
    document.body.append(dialog);
    dialog.showModal();
  });
