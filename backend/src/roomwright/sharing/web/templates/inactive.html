<div class="caption">
  <svg class="symbol" viewBox="-12 -12 48 48" aria-hidden="true">
    <path d="M9 17H7A5 5 0 0 1 4.5 7.7M15 7h2a5 5 0 0 1 3.3 8.8M8 12h4M3 3l18 18" />
  </svg>
  <h1>$title</h1>
  <p>$advice</p>
</div>
