.shell {
  display: grid;
  grid-template-columns: 232px minmax(0, 1fr);
  min-height: 100dvh;
}

.sidebar {
  position: sticky;
  top: 0;
  display: grid;
  grid-template: 'brand' auto 'nav' 1fr 'account' auto / minmax(0, 1fr);
  gap: 16px;
  height: 100dvh;
  padding: 20px 12px;
  background: var(--navy);
  color: var(--on-navy);
}

.sidebar .brand {
  grid-area: brand;
  align-self: center;
  padding: 0 12px;
  font-size: 18px;
  font-weight: 800;
}

.sidebar nav {
  grid-area: nav;
  display: flex;
  flex-direction: column;
  gap: 4px;
  overflow: auto;
}

.sidebar a {
  padding: 11px 12px;
  border-radius: 12px;
  color: var(--on-navy-muted);
  font-weight: 500;
  text-decoration: none;
  white-space: nowrap;
  outline-offset: -2px;
}

.sidebar a:hover,
.sidebar a[aria-current] {
  background: var(--navy-card);
}

.sidebar a[aria-current] {
  color: var(--on-navy-primary);
  font-weight: 700;
}

.sidebar .account {
  grid-area: account;
  display: flex;
}

.sidebar button.plain {
  color: var(--on-navy-muted);
}

.shell > main {
  width: 100%;
  max-width: 920px;
  padding: 24px;
}

.sign-in {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: 16px;
  background: var(--navy);
}

.sign-in .card {
  width: min(100%, 400px);
  padding: 24px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

ul {
  padding: 0;
  list-style: none;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.row.top {
  align-items: flex-start;
}

.row:empty {
  display: none;
}

.grow {
  flex: 1 1 160px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(136px, 1fr));
  gap: 12px;
}

.columns.bottom {
  align-items: end;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
}

.inset {
  padding: 12px;
  border-radius: 8px;
  background: var(--field);
}

.sum,
.sum dd {
  margin: 0;
  font-variant-numeric: tabular-nums;
}

.sum dd {
  margin-left: auto;
}

.sum .total {
  padding-top: 12px;
  border-top: 1px solid var(--border);
  font-size: 18px;
  font-weight: 800;
}

.state {
  align-items: center;
  padding: 48px 16px;
  color: var(--muted);
  text-align: center;
}

.media {
  display: flex;
  align-items: flex-start;
  gap: 12px;
}

.media > div {
  flex: 1;
}

.media img {
  width: 48px;
  height: 48px;
  border-radius: 8px;
  object-fit: cover;
}

video {
  width: 160px;
  aspect-ratio: 9 / 16;
  border-radius: 8px;
  background: var(--navy);
}

@media (width < 760px) {
  .shell {
    grid-template: auto 1fr / minmax(0, 1fr);
  }

  .sidebar {
    position: static;
    grid-template: 'brand account' 'nav nav' / minmax(0, 1fr) auto;
    gap: 4px;
    height: auto;
    padding: 8px 4px;
  }

  .sidebar nav {
    flex-direction: row;
  }

  .shell > main {
    padding: 16px;
  }
}
