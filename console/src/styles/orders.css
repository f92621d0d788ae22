.row.bottom {
  align-items: flex-end;
}

.count {
  margin-left: 8px;
  padding: 1px 8px;
  border-radius: 10px;
  background: var(--on-navy-primary);
  color: var(--navy);
  font-size: 12px;
  font-weight: 700;
}

.orders .state {
  padding: 16px;
}

.orders summary {
  padding: 11px 0;
  margin: -8px 0;
  color: var(--link);
  font-weight: 600;
  cursor: pointer;
}

.orders details[open] summary {
  margin-bottom: 4px;
}

.orders h3 {
  margin: 0 0 4px;
  font-size: 14px;
}

.facts,
.facts dd {
  margin: 0;
}

.facts > div {
  display: grid;
  grid-template-columns: minmax(168px, 2fr) minmax(0, 3fr);
  gap: 12px;
  padding: 4px 0;
  border-top: 1px solid var(--border);
  font-size: 14px;
}

.photo {
  display: block;
  width: 88px;
  height: 88px;
  border-radius: 8px;
  object-fit: cover;
}
