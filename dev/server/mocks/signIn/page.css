* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: #f7f7f4;
  color: #12222e;
  font:
    16px/1.4 system-ui,
    sans-serif;
}

header {
  padding: 32px 20px 52px;
  background: linear-gradient(135deg, #1e5f8a, #0a3d62);
  color: white;
  text-align: center;
}

h1 {
  font-size: 24px;
}

main {
  display: grid;
  gap: 12px;
  max-width: 420px;
  margin: -28px auto 0;
  padding: 0 16px 24px;
}

form {
  overflow: hidden;
  border-radius: 18px;
  background: white;
  box-shadow: 0 1px 4px rgb(18 34 46 / 10%);
}

button,
input {
  min-height: 48px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  padding: 0 16px;
  font-weight: 600;
  cursor: pointer;
}

button:hover {
  background: #e3eef5;
}

small {
  display: block;
  color: #56646f;
  font-size: 14px;
  font-weight: 400;
}

.login {
  display: flex;
  align-items: center;
  gap: 14px;
  width: 100%;
  padding: 14px 16px;
  text-align: left;
}

.login + .login {
  border-top: 1px solid #dfe3e1;
}

.avatar {
  display: grid;
  flex: 0 0 44px;
  height: 44px;
  place-items: center;
  border-radius: 50%;
  background: #0a3d62;
  color: white;
}

.other-account {
  display: flex;
}

.other-account input {
  flex: 1;
  min-width: 0;
  padding: 16px;
}

.refusal button {
  width: 100%;
  color: #b42318;
}
