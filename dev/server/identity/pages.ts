const escaped = (text: string) => text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);

export const accountPage = (provider: string) => `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>Local sign-in</title>
<style>
  body { font: 16px system-ui; max-width: 22rem; margin: 3rem auto; padding: 0 1rem }
  input, button { display: block; box-sizing: border-box; width: 100%; margin: .25rem 0 1rem; padding: .75rem; font: inherit }
</style>
<h1>Local sign-in</h1>
<p>In development, this page stands in for the provider “${provider}”. Each address is one account.</p>
<form method="post">
  <label>E-mail <input name="email" type="email" value="${provider}@tidebell.test"></label>
  <label>Name <input name="name" value="Local Account"></label>
  <button>Continue</button>
  <button name="cancel" value="yes">Cancel</button>
</form>`;

export const selfPostingForm = (action: string, fields: Record<string, string>) => `<!doctype html>
<meta charset="utf-8">
<body onload="document.forms[0].submit()">
<form method="post" action="${escaped(action)}">
  ${Object.entries(fields)
    .map(([name, value]) => `<input type="hidden" name="${name}" value="${escaped(value)}">`)
    .join('')}
</form>`;
