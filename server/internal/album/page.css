:root {
  --brand: #cf3f17;
  --navy: #12305a;
  --muted: #5f6b7c;
  --page: #f3f4f7;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 760px;
  margin: 0 auto;
  padding: 20px;
  background: var(--page);
  color: #1c2636;
  font:
    16px/1.5 Pretendard,
    'Apple SD Gothic Neo',
    'Malgun Gothic',
    system-ui,
    sans-serif;
  word-break: keep-all;
  overflow-wrap: anywhere;
}

a {
  color: inherit;
  text-decoration: none;
}

header {
  display: grid;
  gap: 10px;
  padding: 28px 24px;
  border-radius: 20px;
  background: var(--navy);
  color: #fff;
}

.brand {
  justify-self: start;
  padding: 2px 12px;
  border-radius: 99px;
  background: var(--brand);
  font-weight: 700;
}

h1 {
  font-size: 30px;
  line-height: 1.25;
}

h2 {
  margin: 32px 0 12px;
  color: var(--navy);
  font-size: 22px;
}

h3 {
  font-size: 17px;
}

dl {
  display: flex;
  gap: 36px;
  margin-top: 8px;
}

dt {
  font-size: 13px;
}

dd {
  font-size: 28px;
  font-weight: 700;
}

nav,
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

nav a {
  margin-top: 12px;
  padding: 10px 18px;
  border-radius: 99px;
  background: #fff;
  color: var(--navy);
  font-weight: 700;
}

article {
  display: grid;
  gap: 12px;
  margin-top: 12px;
  padding: 16px;
  border-radius: 20px;
  background: #fff;
  break-inside: avoid;
}

.heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.heading .chip {
  flex: none;
}

.text {
  white-space: pre-wrap;
}

.caption {
  color: var(--muted);
  font-size: 13px;
}

.chip {
  padding: 4px 10px;
  border-radius: 99px;
  background: #e6ebf3;
  color: var(--navy);
  font-size: 13px;
  font-weight: 700;
}

.life,
.health {
  background: #ffede6;
  color: #b93510;
}

.academic,
.submitted {
  background: #e4eefc;
  color: #1b5fc1;
}

.mood {
  background: #fff3d6;
  color: #8a5a00;
}

.meals,
.score {
  background: #e0f5ef;
  color: #0b7560;
}

.sleep {
  background: #efe9fc;
  color: #6b3fc4;
}

.panel {
  display: grid;
  gap: 4px;
  padding: 12px 14px;
  border-radius: 14px;
  background: var(--page);
}

.feedback {
  background: #efe9fc;
}

.feedback .caption {
  color: #6b3fc4;
}

.images {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(130px, 30%), 1fr));
  gap: 6px;
}

img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  border-radius: 12px;
  background: var(--page);
  object-fit: cover;
}

.comment,
.document + .document {
  padding-top: 12px;
  border-top: 1px solid #e6ebf3;
}

footer {
  padding: 32px 0 12px;
  text-align: center;
}
