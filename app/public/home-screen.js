// An app on an iPhone's Home Screen shares no storage with Safari. Its first launch uses the one-time device link
// in this page's address; every later launch starts here too, and goes straight on.
document.documentElement.lang = navigator.language.startsWith('ja') ? 'ja' : 'en';

if (navigator.standalone) {
  const code = new URLSearchParams(location.search).get('code');
  const isFirstLaunch = localStorage.getItem('carried') !== code;
  localStorage.setItem('carried', code);
  location.replace(code && isFirstLaunch ? `/link?code=${encodeURIComponent(code)}` : '/');
}
