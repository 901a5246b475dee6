<svg class="illustration" viewBox="0 0 320 200" aria-hidden="true">
  <path class="floor" d="M70 36h180v128H70z" />
  <path class="walls" d="M104 36H70v128h46m34 0h100V36h-96m28 0v44m0 30v54m0-40h68" />
  <path d="M104 33h50m-50 6h50M116 164v-34a34 34 0 0 1 34 34M182 80h30a30 30 0 0 1-30 30" />
</svg>
