package album

import "anbu/server/internal/model"

// labels holds the page's own text as fmt formats. An enum value is the key of its label.
// The wording follows the app's, in src/locales.
var labels = map[string]model.LocalizedText{
	"brand":       {Korean: "안부", English: "Anbu"},
	"title":       {Korean: "%s의 캠프 앨범", English: "%s's camp album"},
	"updates":     {Korean: "소식", English: "Updates"},
	"homeSchool":  {Korean: "홈스쿨", English: "Home school"},
	"gallery":     {Korean: "사진첩", English: "Gallery"},
	"photos":      {Korean: "사진", English: "Photos"},
	"photo":       {Korean: "사진", English: "Photo"},
	"documents":   {Korean: "서류", English: "Documents"},
	"missions":    {Korean: "미션", English: "Missions"},
	"empty":       {Korean: "아직 담긴 기록이 없어요.", English: "Nothing has been recorded yet."},
	"footer":      {Korean: "%s에 저장했어요. 시각은 캠프 현지 시간(%s)이에요.", English: "Saved on %s. Times are local to the camp (%s)."},
	"deletedUser": {Korean: "탈퇴한 사용자", English: "Deleted user"},
	"translation": {Korean: "번역", English: "Translation"},

	"academic":  {Korean: "학습", English: "Academic"},
	"life":      {Korean: "생활", English: "Life"},
	"speaking":  {Korean: "말하기", English: "Speaking"},
	"listening": {Korean: "듣기", English: "Listening"},
	"reading":   {Korean: "읽기", English: "Reading"},
	"writing":   {Korean: "쓰기", English: "Writing"},

	"mood.good":   {Korean: "기분 좋음", English: "Happy"},
	"mood.fair":   {Korean: "기분 보통", English: "Calm"},
	"mood.poor":   {Korean: "기분 처짐", English: "Feeling down"},
	"meals.good":  {Korean: "식사 잘함", English: "Ate well"},
	"meals.fair":  {Korean: "식사 보통", English: "Ate some"},
	"meals.poor":  {Korean: "식사 적음", English: "Ate little"},
	"sleep.good":  {Korean: "푹 잠", English: "Slept well"},
	"sleep.fair":  {Korean: "잠 보통", English: "Slept okay"},
	"sleep.poor":  {Korean: "잠 설침", English: "Slept poorly"},
	"health.good": {Korean: "건강함", English: "Healthy"},
	"health.fair": {Korean: "지켜보는 중", English: "Watching"},
	"health.poor": {Korean: "아파요", English: "Unwell"},

	"week":        {Korean: "%d주차", English: "Week %d"},
	"scoreUnit":   {Korean: "점", English: " / 100"},
	"not_started": {Korean: "미제출", English: "Not submitted"},
	"submitted":   {Korean: "제출 완료", English: "Submitted"},
	"late":        {Korean: "늦게 제출", English: "Late"},
	"answer":      {Korean: "답안", English: "Answer"},
	"feedback":    {Korean: "선생님 피드백", English: "Teacher's feedback"},

	"camp_contract":   {Korean: "캠프 계약서", English: "Camp contract"},
	"school_contract": {Korean: "스쿨 계약서", English: "School contract"},
	"e_ticket":        {Korean: "전자항공권", English: "E-ticket"},
	"enrollment_cert": {Korean: "재학증명서", English: "Enrollment certificate"},
	"other":           {Korean: "기타 서류", English: "Other"},
}
