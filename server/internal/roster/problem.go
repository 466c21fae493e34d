package roster

import (
	"fmt"

	"anbu/server/internal/model"
)

const maxQuotedLength = 60

// Code is the stable identifier of a Problem.
type Code string

// The values of Code. The last three concern stored records, so the importer reports them.
const (
	CodeMissingColumn      Code = "missing_column"
	CodeDuplicateColumn    Code = "duplicate_column"
	CodeUnknownEmailColumn Code = "unknown_email_column"
	CodeExtraCells         Code = "extra_cells"
	CodeMissingValue       Code = "missing_value"
	CodeTooLong            Code = "too_long"
	CodeFormulaError       Code = "formula_error"
	CodeDamagedText        Code = "damaged_text"
	CodeIDNumberFormat     Code = "id_number_format"
	CodeDuplicateID        Code = "duplicate_id"
	CodeInvalidEmail       Code = "invalid_email"
	CodeTooManyEmails      Code = "too_many_emails"
	CodeInvalidConsent     Code = "invalid_consent"

	CodeIDLeadingZeros Code = "id_leading_zeros"
	CodeRoleConflict   Code = "role_conflict"
	CodeUnknownTeacher Code = "unknown_teacher"
)

var messageFormats = map[Code]model.LocalizedText{
	CodeMissingColumn:   newText("꼭 필요한 열이 없어요. 이 열을 추가해 주세요.", "This required column is missing. Please add it."),
	CodeDuplicateColumn: newText("같은 뜻의 열이 두 개 있어요. 하나만 남겨 주세요.", "Two columns have this meaning. Keep only one."),
	CodeUnknownEmailColumn: newText("누구의 이메일인지 알 수 없어요. 열 이름을 '보호자 이메일'로 바꾸거나 열을 지워 주세요.",
		"It is not clear whose emails these are. Rename the column to 'Parent email' or delete it."),
	CodeExtraCells: newText("제목 줄보다 칸이 많아요. 쉼표가 들어간 값은 큰따옴표로 묶어 주세요.",
		"This row has more cells than the header. Put quotes around any value that has a comma."),
	CodeMissingValue: newText("비어 있어요. 값을 입력해 주세요.", "This cell is empty. Please fill it in."),
	CodeTooLong:      newText("너무 길어요. %s자까지 쓸 수 있어요.", "This is too long. The limit is %s characters."),
	CodeFormulaError: newText("수식 오류(%s)가 있어요. 값을 직접 입력해 주세요.", "This cell shows the formula error %s. Type the value instead."),
	CodeDamagedText: newText("물음표나 깨진 글자가 있어요. 고친 뒤 .xlsx나 CSV UTF-8로 저장해 주세요.",
		"This cell has a question mark or a damaged character. Correct it and save as .xlsx or CSV UTF-8."),
	CodeIDNumberFormat: newText("학생번호에 숫자 서식이 적용됐어요(%s). 셀 서식을 텍스트로 바꾸고 다시 입력해 주세요.",
		"The student ID %s has a number format. Format the column as text and type the ID again."),
	CodeDuplicateID:    newText("같은 학생번호(%s)가 %s행에도 있어요.", "The student ID %s is also in row %s."),
	CodeInvalidEmail:   newText("이메일 주소가 올바르지 않아요: %s", "This is not a valid email address: %s"),
	CodeTooManyEmails:  newText("한 칸에 이메일은 %s개까지 쓸 수 있어요.", "A cell can hold up to %s email addresses."),
	CodeInvalidConsent: newText("'예' 또는 '아니요'로 입력해 주세요: %s", "Enter Yes or No instead of: %s"),
	CodeIDLeadingZeros: newText("이미 등록된 학생번호(%s)와 앞자리 0만 달라요. 셀 서식을 텍스트로 바꾸고 똑같이 입력해 주세요.",
		"This differs from the enrolled student ID %s only in leading zeros. Format the column as text and type the same ID."),
	CodeRoleConflict: newText("다른 역할의 계정이 쓰는 이메일이에요: %s", "This email belongs to an account with another role: %s"),
	CodeUnknownTeacher: newText("등록되지 않은 선생님이에요. 선생님 계정을 먼저 만들어 주세요: %s",
		"No teacher has this email. Create the teacher's account first: %s"),
}

// Problem is an error in one row. Column is the title in the file, or empty for the whole row.
type Problem struct {
	RowNumber int
	Column    string
	Code      Code
	// Values fill the verbs of the code's message.
	Values []string
}

// FormatMessage returns the text that the office reads.
func (p Problem) FormatMessage(locale model.Locale) string {
	values := make([]any, len(p.Values))
	for index, value := range p.Values {
		values[index] = truncateValue(value)
	}
	return fmt.Sprintf(messageFormats[p.Code].In(locale), values...)
}

func truncateValue(value string) string { return fmt.Sprintf("%.*s", maxQuotedLength, value) }
