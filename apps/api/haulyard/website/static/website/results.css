.results-heading,
.results-columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px 24px;
  align-items: start;
}

.results-heading h1 {
  font-size: clamp(22px, 3vw, 28px);
}

.results-summary h2 {
  font-size: 17px;
}

.sort-menu {
  position: relative;
  margin-block: -11px;
}

.sort-menu summary {
  display: block;
  padding: 11px 22px 11px 12px;
  background: url("icons/chevron.svg") right center / 16px no-repeat;
  color: var(--link);
  font-weight: 600;
  cursor: pointer;
}

/* Safari draws its marker whatever the display. */
.results-columns summary::-webkit-details-marker {
  display: none;
}

.sort-menu nav {
  position: absolute;
  right: 0;
  z-index: 1;
  display: grid;
  min-width: 180px;
  overflow: hidden;
  border: 1px solid var(--chip-border);
  border-radius: 10px;
  background: var(--card-pressed);
  box-shadow: 0 12px 32px rgb(0 0 0 / 50%);
}

.sort-menu a {
  padding: 11px 16px;
  color: var(--text);
  text-decoration: none;
  outline-offset: -2px;
}

.sort-menu a:hover,
.sort-menu a[aria-current] {
  background: rgb(255 107 0 / 16%);
  color: var(--accent-text);
}

.filters > summary {
  width: 100%;
  min-height: 44px;
}

.filters > form {
  margin-top: 12px;
  padding: 12px 12px 0;
}

/* The button stays in reach in a form that is taller than the window. */
.filters-submit {
  position: sticky;
  bottom: 0;
  display: grid;
  margin-inline: -12px;
  padding: 12px;
  border-top: 1px solid var(--divider);
  border-radius: 0 0 18px 18px;
  background: var(--card);
}

.filters :is(input, select) {
  /* The focused control stays clear of the button. */
  scroll-margin-bottom: 88px;
}

.field-pairs {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 12px 8px;
}

.field-pairs .field :is(input, select) {
  min-height: 44px;
  padding: 8px 10px;
}

.field-pairs .field select {
  padding-inline: 8px 20px;
  background: var(--input) url("icons/chevron.svg") right 5px center / 14px no-repeat;
  appearance: none;
}

.filters fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.filters legend {
  width: 100%;
  padding: 14px 0 6px;
  border-top: 1px solid var(--divider);
  color: var(--text-secondary);
  font-size: 12px;
  letter-spacing: 0.5px;
  text-transform: uppercase;
}

.filters fieldset summary {
  padding-block: 11px;
  color: var(--link);
  font-size: 14px;
  cursor: pointer;
}

.checkbox {
  display: flex;
  gap: 10px;
  align-items: center;
  min-height: 44px;
  cursor: pointer;
}

.checkbox input {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--accent);
}

.checkbox span {
  margin-left: auto;
  color: var(--text-secondary);
  font-size: 13px;
}

@media (width < 900px) {
  .results-heading,
  .results-columns {
    gap: 12px;
  }

  /* One scrolling row keeps the first result on a small screen. */
  .filter-chips {
    flex-wrap: nowrap;
    margin-inline: -16px;
    padding-inline: 16px;
    overflow-x: auto;
    white-space: nowrap;
    scrollbar-width: none;
  }
}

@media (width >= 900px) {
  .checkbox {
    min-height: 36px;
  }

  .results-heading {
    grid-template-columns: 1fr 480px;
    align-items: center;
  }

  .results-columns {
    grid-template-columns: 300px minmax(0, 1fr);
  }

  /* A browser without ::details-content keeps the Filters button. */
  @supports selector(::details-content) {
    .filters::details-content {
      content-visibility: visible;
    }

    .filters > summary {
      display: none;
    }

    .filters > form {
      margin-top: 0;
      padding-top: 16px;
    }
  }
}
