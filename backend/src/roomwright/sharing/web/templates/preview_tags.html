<meta name="description" content="$description" />
<meta property="og:type" content="website" />
<meta property="og:site_name" content="Roomwright" />
<meta property="og:title" content="$name" />
<meta property="og:description" content="$description" />
<meta property="og:url" content="$url" />
