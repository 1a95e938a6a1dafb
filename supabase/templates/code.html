<div style="font-family: sans-serif; color: #0f172a">
  <h2 style="color: #047857">약셈 · Yaksem</h2>
  <p lang="ko">앱에 아래 인증번호를 입력해 주세요.</p>
  <p lang="en">Enter this code in the app.</p>
  <p style="font-size: 32px; font-weight: bold; letter-spacing: 4px">{{ .Token }}</p>
  <p lang="ko">요청한 적이 없다면 이 메일은 무시하셔도 됩니다.</p>
  <p lang="en">If you did not ask for it, you can ignore this mail.</p>
</div>
