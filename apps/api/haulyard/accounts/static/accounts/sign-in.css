.sign-in-heading {
  display: grid;
  gap: 8px;
  margin-top: 20px;
}

.sign-in-heading strong {
  display: inline-block;
  max-width: 100%;
  color: var(--text);
  font-weight: 600;
}

.sign-in-note {
  color: var(--text-secondary);
  font-size: 13px;
  line-height: 18px;
  text-align: center;
}

.sign-in-divider {
  display: flex;
  gap: 12px;
  align-items: center;
  color: var(--text-secondary);
  font-size: 13px;
}

.sign-in-divider::before,
.sign-in-divider::after {
  flex: 1;
  border-top: 1px solid var(--divider);
  content: "";
}

.sign-in-link {
  padding: 11px 0;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

#code {
  font-size: 24px;
  font-weight: 700;
  letter-spacing: 8px;
  text-align: center;
}
