/* The frame of every page, and the parts that several pages use. */

img {
  max-width: 100%;
}

.container {
  max-width: 1240px;
  margin: 0 auto;
  padding-inline: clamp(16px, 3vw, 32px);
}

main.container {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: clamp(16px, 2.5vw, 28px);
  align-content: start;
  min-height: calc(100vh - 240px);
}

.skip-link:not(:focus) {
  position: absolute;
  top: -48px;
}

.site-header,
.site-footer,
.spread {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 12px;
  align-items: center;
  justify-content: space-between;
}

.site-header {
  padding-block: clamp(12px, 2vw, 24px) clamp(8px, 2vw, 20px);
}

.site-header nav,
.site-footer nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0 clamp(14px, 3vw, 32px);
}

.site-header nav a,
.site-footer nav a {
  padding-block: 11px;
  color: var(--text);
  font-size: clamp(14px, 2vw, 15px);
  font-weight: 600;
  text-decoration: none;
}

.site-header nav a[aria-current],
.site-header nav a:hover,
.site-footer nav a:hover {
  color: var(--accent-text);
}

.site-footer {
  margin-top: 48px;
  padding-bottom: 32px;
  color: var(--text-secondary);
  font-size: 13px;
}

.site-footer::before {
  content: "";
  width: 100%;
  margin-bottom: 12px;
  border-top: 1px solid var(--divider);
}

.site-footer p a {
  color: inherit;
}

.site-footer nav a {
  color: var(--text-secondary);
  font-size: 13px;
}

.caption {
  color: var(--text-secondary);
  font-size: 13px;
  line-height: 18px;
}

.chips,
.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chip {
  padding: 10px 14px;
  border: 1px solid var(--chip-border);
  border-radius: 10px;
  background: var(--card);
  color: var(--text);
  font-size: 14px;
  text-decoration: none;
}

.chip:hover {
  border-color: var(--accent);
}

.chip span {
  margin-left: 4px;
  opacity: 0.8;
}

.chip-selected {
  border-color: rgb(255 107 0 / 45%);
  background: rgb(255 107 0 / 16%);
  color: var(--accent-text);
}

.badge {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 999px;
  background: color-mix(in srgb, currentcolor 16%, transparent);
  font-size: 12px;
  font-weight: 600;
}

.badge-success {
  color: var(--success);
}

.badge-information {
  color: var(--information);
}

.search-box {
  position: relative;
}

.search-box input[type="search"] {
  padding-right: 52px;
  text-overflow: ellipsis;
}

.search-box .button {
  position: absolute;
  top: 4px;
  right: 4px;
  width: 44px;
  min-height: 44px;
  padding: 0;
  border-radius: 6px;
}

.section-heading {
  margin-top: 12px;
}

.section-heading a {
  margin-block: -11px;
  padding: 11px 0 11px 16px;
  font-weight: 600;
  text-decoration: none;
}

.home-hero {
  display: grid;
  gap: 48px;
  align-items: center;
  padding: clamp(16px, 4.5vw, 56px);
  border-radius: 24px;
}

.home-hero h1 {
  font-size: clamp(26px, 4.5vw, 52px);
  line-height: 1.1;
  letter-spacing: -0.02em;
}

.home-hero h1 span {
  color: var(--accent-text);
}

.home-hero > img {
  display: none;
}

.category-tiles,
.listing-grid {
  display: grid;
  gap: clamp(12px, 1.5vw, 16px);
  margin: 0;
  padding: 0;
  list-style: none;
}

.category-tiles {
  grid-template-columns: repeat(2, minmax(0, 1fr));
}

.category-tiles a,
.listing-card {
  display: flex;
  flex-direction: column;
  height: 100%;
  color: var(--text);
  text-decoration: none;
  transition: border-color 150ms;
}

.category-tiles a {
  padding: clamp(12px, 2vw, 20px);
}

.category-tiles strong {
  font-size: clamp(13px, 4vw, 15px);
}

.category-tiles img {
  align-self: center;
  height: auto;
  margin-bottom: 8px;
}

.category-tiles a:hover,
.listing-card:hover {
  border-color: var(--accent);
}

.listing-grid {
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 260px), 1fr));
}

.listing-card {
  position: relative;
  overflow: hidden;
  border: 1px solid var(--card-border);
  border-radius: 18px;
  background: var(--card);
}

.listing-card > img {
  width: 100%;
  height: auto;
  aspect-ratio: 20 / 13;
  object-fit: cover;
  background: var(--card-pressed);
}

.photo-badges {
  position: absolute;
  inset: 10px 10px auto;
}

.photo-badges .badge {
  background: rgb(10 14 20 / 85%);
}

.listing-card > div {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 6px;
  padding: 14px 16px 16px;
}

.listing-card h3 {
  margin: 0;
  font-size: 16px;
  font-weight: 600;
}

.price-line {
  margin-top: auto;
}

.price-line strong {
  font-size: 22px;
  line-height: 30px;
}

.location-line {
  flex-wrap: nowrap;
  white-space: nowrap;
}

.location-line > :first-child {
  overflow: hidden;
  text-overflow: ellipsis;
}

.verified-text {
  color: var(--information);
}

.pagination {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: center;
  margin-top: 8px;
  font-size: 14px;
  text-align: center;
}

.pagination .button {
  flex: none;
  min-height: 44px;
  padding-inline: 14px;
}

.seller {
  display: flex;
  gap: 14px;
  align-items: center;
  min-width: 0;
}

.seller > div {
  min-width: 0;
}

.seller a {
  color: var(--link);
  font-weight: 600;
  text-decoration: none;
}

.seller a:hover {
  text-decoration: underline;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 52px;
  height: 52px;
  border-radius: 12px;
  background: rgb(255 107 0 / 16%);
  color: var(--accent-text);
  font-size: 20px;
  font-weight: 700;
  object-fit: cover;
}

.dealer-heading {
  gap: 20px;
  padding: clamp(20px, 3vw, 36px);
}

.dealer-heading h1 {
  font-size: clamp(20px, 3vw, 28px);
  line-height: 1.25;
}

.dealer-heading .seller > div {
  display: grid;
  gap: 4px;
  justify-items: start;
  overflow-wrap: anywhere;
}

.message-card {
  display: grid;
  gap: 16px;
  justify-items: center;
  padding-block: 56px;
  text-align: center;
}

.message-card .chips {
  justify-content: center;
}

.prose {
  display: grid;
  gap: 14px;
  width: 100%;
  max-width: 680px;
  margin: 16px auto 0;
  font-size: 16px;
  line-height: 26px;
}

.prose h2 {
  margin-top: 14px;
}

.prose :is(.card, .button-row) {
  margin-top: 8px;
}

.prose ul {
  display: grid;
  gap: 8px;
  margin: 0;
  padding-left: 20px;
}

@media (width < 480px) {
  .site-header nav {
    justify-content: space-between;
    width: 100%;
  }

  .button-row,
  .button-row .button {
    flex: 1 1 auto;
  }
}

@media (width >= 720px) {
  .category-tiles {
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }
}

@media (width >= 960px) {
  .home-hero {
    grid-template-columns: 3fr 2fr;
  }

  .home-hero > img {
    display: block;
  }
}
