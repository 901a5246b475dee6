<div class="launcher">
  <!-- Safari opens Quick Look only from a link whose one child is an image. -->
  <a rel="ar" href="model.usdz#allowsContentScaling=0" aria-label="View $name in your room"
    ><img src="../../catalog/thumbnails/$model_key?color=$color" alt=""
  /></a>
  <div class="caption">
    <h1>$name</h1>
    <p>$size</p>
    <span class="button" aria-hidden="true">View in your room</span>
  </div>
</div>
<p class="note">Point your phone at the floor and move it slowly. The piece appears at its true size.</p>
