import { renderPage } from '../http/page';
import { SEED_ACCOUNTS } from '../seed/accounts';

const CHOOSER_STYLESHEET = `
  h1 { margin-bottom: 0; }
  small { color: light-dark(#636366, #c7c7cc); font-weight: 400; }
  .outline { border: 1px solid #8e8e9366; background: none; color: inherit; }
  .account { display: grid; padding-block: 6px; text-align: start; }
`;

/** Each form posts to the page's own URL, whose query holds the authorization request. */
export function renderChooserPage(): string {
  return renderPage(
    { title: 'Choose an account', head: <style>{CHOOSER_STYLESHEET}</style> },
    <main>
      <h1>Choose an account</h1>
      <small>This page stands in for Google during development. Close it to cancel.</small>
      <form method="post">
        {SEED_ACCOUNTS.map(({ email, purpose }) => (
          <button key={email} class="account outline" name="email" value={email}>
            {email} <small>{purpose}</small>
          </button>
        ))}
      </form>
      <form method="post">
        <label>
          Another address
          <input name="email" type="email" required />
        </label>
        <button>Continue</button>
      </form>
      <form method="post">
        <button class="outline">Refuse this sign-in</button>
      </form>
    </main>,
  );
}
