<form class="search-box" role="search" action="{{ action }}">
  <input type="search" name="q" value="{{ request.GET.q }}" maxlength="200" aria-label="Search" placeholder="{{ placeholder }}">
  <button class="button">Search</button>
</form>
