<div class="caption">
  <h1>This link has expired</h1>
  <p>Go back to Roomwright and tap “Walk around it” again.</p>
  <a class="button" href="roomwright://">Open Roomwright</a>
</div>
