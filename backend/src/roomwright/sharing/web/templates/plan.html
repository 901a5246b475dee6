<article class="card">
  <div class="picture">$picture</div>
  <div class="caption">
    <h1 dir="auto">$name</h1>
    <p>${area}Shared by <bdi>$owner_name</bdi></p>
    <a class="button" href="$app_url">Open in Roomwright</a>
  </div>
</article>
<p class="note">$invitation</p>
<p class="note">No app yet? Install Roomwright on your phone, then open this link again.</p>
