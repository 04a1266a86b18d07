:root {
  --wash: #d9f2e2;
  --background: #fbfdf3;
  --surface: #ffffff;
  --text: #14211a;
  --muted: #526258;
  --primary: #1e7550;
  --on-primary: #ffffff;
  --border: #d3e6d9;
  --border-strong: #a9d6be;
}

@media (prefers-color-scheme: dark) {
  :root {
    --wash: #143024;
    --background: #0e140f;
    --surface: #19231c;
    --text: #eef5ec;
    --muted: #a3b3a7;
    --primary: #71dfb1;
    --on-primary: #0b2418;
    --border: #2c4034;
    --border-strong: #33604a;
  }
}

html {
  background: var(--background) linear-gradient(var(--wash), var(--background) 300px) no-repeat;
  min-height: 100%;
}

body {
  color: var(--text);
  font: 500 15px/1.45 -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif;
  margin: 0 auto;
  max-width: 420px;
  overflow-wrap: anywhere;
  padding: 20px 16px;
}

header {
  align-items: center;
  display: flex;
  font-size: 20px;
  font-weight: 800;
  gap: 10px;
}

main {
  background: var(--surface);
  border: 1px solid var(--border);
  border-bottom: 3px solid var(--border-strong);
  border-radius: 20px;
  margin: 16px 0;
  overflow: hidden;
}

img {
  aspect-ratio: 1;
  display: block;
  object-fit: cover;
  width: 100%;
}

.details {
  padding: 16px;
}

h1 {
  font-size: 24px;
  line-height: 1.25;
  margin: 0;
}

p {
  color: var(--muted);
  margin: 10px 0 20px;
}

.badge {
  border-radius: 999px;
  font-size: 13px;
  font-weight: 700;
  margin-right: 4px;
  padding: 4px 10px;
}

.swap {
  background: #1e7550;
  color: #ffffff;
}

.donation {
  background: #ffd66b;
  color: #3d2c00;
}

a {
  background: var(--primary);
  border-radius: 999px;
  color: var(--on-primary);
  display: block;
  font-size: 16px;
  font-weight: 700;
  padding: 14px;
  text-align: center;
  text-decoration: none;
}

footer {
  color: var(--muted);
  font-size: 13px;
  text-align: center;
}
