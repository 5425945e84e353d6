/*
 * Latin subsets of the app's src/assets/fonts. Other scripts use the system's fonts.
 * pyftsubset NAME.ttf --unicodes=U+20-17F,U+218-21B,U+2010-2027,U+20AC --flavor=woff2 --no-hinting
 */
@font-face { font-family: Inter; font-weight: 400; font-display: swap; src: url(fonts/Inter-Regular.woff2); }
@font-face { font-family: Inter; font-weight: 500; font-display: swap; src: url(fonts/Inter-Medium.woff2); }
@font-face { font-family: Inter; font-weight: 600; font-display: swap; src: url(fonts/Inter-SemiBold.woff2); }
@font-face { font-family: "Noto Serif"; font-weight: 600; font-display: swap; src: url(fonts/NotoSerif-SemiBold.woff2); }

/* The colours repeat the app's src/constants/tokens.js. */
:root {
  color-scheme: light dark;
  --background: #f9fafb; --surface: #ffffff; --fill: #f3f4f6; --border: #e5e7eb;
  --text: #111827; --muted: #5b6472; --onPrimary: #ffffff;
  --primary: #1f5ae0; --primaryTint: #e6effe; --success: #047857; --successTint: #dcf8ea;
  --serif: "Noto Serif", Georgia, serif;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #111827; --surface: #1f2937; --fill: #2b3544; --border: #374151;
    --text: #f9fafb; --muted: #a8b0bc; --onPrimary: #0b1220;
    --primary: #7cb4fb; --primaryTint: #1c2f52; --success: #4ade9f; --successTint: #12372f;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 560px; margin: auto; padding: 20px; background: var(--background); color: var(--text);
  font: 15px/1.4 Inter, system-ui, sans-serif; overflow-wrap: anywhere;
}
main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
h1 { font: 600 24px/1.3 var(--serif); }
h2 { font-size: 17px; font-weight: 600; }
h3 { font-size: 15px; font-weight: 600; }
main > h2 { margin-top: 8px; }
.brand { display: flex; align-items: center; gap: 8px; margin-bottom: 24px; font: 600 17px var(--serif); }
.muted { color: var(--muted); }
.caption { color: var(--muted); font-size: 13px; }
.card { padding: 16px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); }
.identity { display: flex; flex-wrap: wrap; align-items: center; gap: 12px; }
/* A word that does not fit beside the avatar moves the name below it. */
.name { flex: 1; max-width: 100%; overflow-wrap: break-word; }
.notice { display: grid; justify-items: center; gap: 8px; padding: 48px 20px 8px; text-align: center; text-wrap: balance; }
.notice svg {
  width: 80px; height: 80px; margin-bottom: 12px; padding: 20px; border-radius: 50%; overflow: visible;
  background: var(--primaryTint); fill: none; stroke: var(--primary); stroke-width: 2; stroke-linecap: round;
}
.footnote { text-align: center; }
.avatar {
  display: grid; flex: none; place-items: center; width: 64px; height: 64px; border-radius: 50%;
  background: var(--primaryTint); color: var(--primary); font-size: 24px; font-weight: 600;
}
.score { color: var(--text); font: 600 40px/1.2 var(--serif); }
.graph { width: 100%; height: 96px; margin-top: 12px; overflow: visible; }
.graph polygon { fill: var(--successTint); }
.graph polyline {
  fill: none; stroke: var(--success); stroke-width: 2.5; stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}
.axis { display: flex; justify-content: space-between; }
.figures { display: flex; justify-content: space-around; gap: 4px; padding-inline: 4px; text-align: center; }
.figures dt { font-size: 12px; }
.figures div { display: flex; flex-direction: column-reverse; }
.figures dd { font-size: 17px; font-weight: 600; }
.bio { white-space: pre-line; }
.tags { display: flex; flex-wrap: wrap; gap: 6px; padding: 0; list-style: none; }
.tags li { padding: 3px 10px; border-radius: 99px; background: var(--fill); color: var(--muted); font-size: 12px; font-weight: 500; }
.tags .endorsed { background: var(--successTint); color: var(--success); }
.button {
  margin-top: 12px; padding: 14px; border-radius: 12px; background: var(--primary); color: var(--onPrimary);
  font-size: 16px; font-weight: 600; text-align: center; text-decoration: none;
}
.button:active { opacity: 0.8; }
