package roster

import (
	"anbu/server/internal/model"
	"anbu/server/internal/workbook"
)

const templateColumnWidth = 24

var fieldInstructions = []model.LocalizedText{
	fieldExternalID: newText("필수. 학생마다 다른 번호예요. 같은 번호로 다시 올리면 그 학생의 정보가 바뀌어요.",
		"Required. Different for each student. Importing the same ID again updates that student."),
	fieldName:              newText("필수. 예: 김서연", "Required. Example: 김서연"),
	fieldEnglishName:       newText("예: Seoyeon Kim", "Example: Seoyeon Kim"),
	fieldGrade:             newText("예: 4", "Example: 4"),
	fieldParentName:        newText("새 계정을 만들 때 쓰는 이름이에요.", "Used when the account is new."),
	fieldParentEmail:       newText("로그인에 쓰는 주소예요. 형제자매는 같은 주소를 적어 주세요.", "Used to sign in. Give siblings the same address."),
	fieldSecondParentName:  newText("보호자가 두 분일 때 적어 주세요.", "For a second parent."),
	fieldSecondParentEmail: newText("보호자가 두 분일 때 적어 주세요.", "For a second parent."),
	fieldTeacherEmails: newText("앱에 등록된 선생님의 주소예요. 여러 명이면 쉼표로 구분해 주세요.",
		"Addresses of teachers who already have an account, separated by commas."),
	fieldPhotoConsent: newText("'예' 또는 '아니요'. 보호자가 앱에서 정한 값은 바뀌지 않아요.",
		"Yes or No. A choice that a parent made in the app is kept."),
}

// EncodeTemplate returns an .xlsx file with an empty roster and a sheet of instructions.
func EncodeTemplate(locale model.Locale) ([]byte, error) {
	students := workbook.Sheet{Name: newText("명단", "Roster").In(locale)}
	guide := workbook.Sheet{Name: newText("작성 방법", "Instructions").In(locale), Columns: []workbook.Column{
		{Title: newText("열", "Column").In(locale), Width: templateColumnWidth},
		{Title: newText("설명", "How to fill it in").In(locale), Width: 4 * templateColumnWidth},
	}}
	for index, spec := range fieldSpecs {
		students.Columns = append(students.Columns, workbook.Column{Title: spec.title.In(locale), Width: templateColumnWidth})
		guide.Rows = append(guide.Rows, []any{spec.title.In(locale), fieldInstructions[index].In(locale)})
	}
	return workbook.Encode(students, guide)
}
