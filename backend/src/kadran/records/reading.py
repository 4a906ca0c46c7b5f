from typing import Self

from pydantic import Field, model_validator

from kadran.records.fields import ActivityLog


class ReadingLog(ActivityLog):
    book_title: str = Field(max_length=120)
    start_page: int = Field(ge=0, le=100_000)
    end_page: int = Field(ge=0, le=100_000)

    @model_validator(mode="after")
    def validate_page_order(self) -> Self:
        if self.end_page < self.start_page:
            raise ValueError(f"end_page {self.end_page} is less than start_page {self.start_page}.")
        return self
