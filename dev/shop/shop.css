* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: #fbf8f1;
  color: #1e3226;
  font:
    17px/1.55 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

a {
  color: inherit;
  text-decoration: none;
}

a:hover {
  text-decoration: underline;
}

h1,
h2,
.brand {
  font-family: 'Iowan Old Style', Georgia, 'Noto Serif', serif;
  font-weight: 400;
  line-height: 1.08;
  letter-spacing: -0.02em;
}

h1 {
  margin-bottom: 24px;
  font-size: clamp(40px, 5vw, 64px);
}

h2 {
  margin-bottom: 20px;
  font-size: 28px;
}

.button {
  display: inline-block;
  padding: 12px 24px;
  background: #1e3226;
  color: #fbf8f1;
  font-weight: 600;
}

.shop {
  max-width: 1120px;
  margin: auto;
  padding: 0 clamp(20px, 4vw, 56px);
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 32px;
  margin-bottom: 40px;
  padding: 20px 0 12px;
  border-bottom: 1px solid #1e3226;
}

.brand {
  font-size: 30px;
  font-style: italic;
  line-height: 1.5;
}

nav {
  display: flex;
  flex-wrap: wrap;
  margin-inline: -12px;
}

nav a {
  padding: 10px 12px;
}

footer {
  margin-top: 64px;
  padding: 24px 0 40px;
  border-top: 1px solid #dcd6c6;
  color: #55645a;
  font-size: 14px;
}

.picture {
  display: block;
  width: 100%;
}

.hero {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(280px, 100%), 1fr));
  align-items: center;
  gap: 40px;
  margin-bottom: 56px;
}

.hero p,
.hero dl {
  margin-bottom: 24px;
  color: #45564b;
}

.hero dl {
  display: grid;
  grid-template-columns: max-content 1fr;
  column-gap: 24px;
}

.hero dt {
  font-weight: 600;
}

.arches {
  display: grid;
  grid-template-columns: 3fr 2fr;
  align-items: end;
  gap: 12px;
}

.arches .picture {
  padding-top: 20%;
  border-radius: 999px 999px 0 0;
}

.products {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(200px, 40vw), 1fr));
  gap: 28px 16px;
}

.products strong {
  display: block;
  margin-top: 10px;
  font-weight: 600;
}

.guide {
  max-width: 640px;
}

.guide section {
  padding: 28px 0;
  border-top: 1px solid #dcd6c6;
}

.try-this {
  padding: 24px 24px 96px;
  background: #1e3226;
  color: #fbf8f1;
  font-size: 14px;
}

.try-this h2 {
  margin-bottom: 8px;
}

.try-this h3 {
  margin-top: 20px;
  padding-top: 16px;
  border-top: 1px solid #ffffff2b;
  font-size: 14px;
}

.try-this dt {
  margin-top: 8px;
  color: #f0dc9c;
}

.try-this dd {
  color: #bfcdc2;
  font-size: 13px;
}

.try-this code {
  font-size: 13px;
  user-select: all;
}

.try-this .links {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
  margin-top: 16px;
  line-height: 44px;
}

.try-this .links a:not(.button) {
  text-decoration: underline;
}

.try-this .button {
  padding: 0 12px;
  background: #f0dc9c;
  color: #1e3226;
}

@media (min-width: 1000px) {
  body {
    padding-left: 336px;
  }

  nav [href='#try-this'] {
    display: none;
  }

  .try-this {
    position: fixed;
    inset: 0 auto 0 0;
    width: 336px;
    padding-bottom: 24px;
    overflow: auto;
  }
}
