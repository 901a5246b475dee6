<div class="caption">
  <h1>Reset your password</h1>
  <p>You choose your new password in the app.</p>
  <a class="button" id="open-app">Open Roomwright</a>
</div>
<p class="note">Reading this on a computer? Open the same e-mail on the phone that has Roomwright.</p>
<script>
  const token = encodeURIComponent(location.hash.slice(1));
  document.getElementById('open-app').href = 'roomwright://reset-password?token=' + token;
</script>
