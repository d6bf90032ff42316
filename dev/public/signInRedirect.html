<!doctype html>
<title>Signing in</title>
<script>
  opener.postMessage(location.href, location.origin);
</script>
